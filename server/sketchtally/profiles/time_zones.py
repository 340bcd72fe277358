from functools import cache
from importlib.resources import files


@cache
def list_selectable_time_zones() -> list[str]:
    """Return UTC and the zones of IANA's zone.tab, which covers every country without aliases."""
    lines = files("tzdata.zoneinfo").joinpath("zone.tab").read_text(encoding="utf-8").splitlines()
    return sorted(["UTC", *(line.split("\t")[2] for line in lines if not line.startswith("#"))])
