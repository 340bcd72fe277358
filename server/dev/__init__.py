"""Development tools. The `sketchtally` package and its wheel contain none of this."""
