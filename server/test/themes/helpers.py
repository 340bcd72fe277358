from sketchtally.core.dates import parse_month
from sketchtally.models.theme import Theme


def build_theme(month="2027-01", **columns):
    defaults = {"title": "Things that grow", "prompt": "Leaves and roots."}
    return Theme(month=parse_month(month), **defaults | columns)
