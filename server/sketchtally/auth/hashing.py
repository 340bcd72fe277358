"""Keyed hashes of values that must not be stored as they are."""

import hashlib
import hmac

from pydantic import SecretStr


def compute_keyed_hash(secret_key: SecretStr, *parts: str) -> str:
    """Return an HMAC of `parts`, which cannot be reversed by enumeration without `secret_key`."""
    message = "\0".join(parts).encode()
    return hmac.new(secret_key.get_secret_value().encode(), message, hashlib.sha256).hexdigest()
