"""The time zones that a member can choose from."""

from datetime import datetime
from functools import cache, lru_cache
from importlib.resources import files

from sketchtally.core.dates import get_utc_offset_minutes
from sketchtally.profiles.schemas import TimeZoneResponse


def list_selectable_time_zones(*, current_time: datetime) -> list[TimeZoneResponse]:
    """Return UTC and the zones of IANA's zone.tab, which covers every country without aliases."""
    return _build_time_zones(current_time.replace(second=0, microsecond=0))


# An offset changes only on a whole minute.
@lru_cache(maxsize=1)
def _build_time_zones(instant: datetime) -> list[TimeZoneResponse]:
    country_names = dict(_read_iana_table("iso3166.tab"))
    time_zones = [
        TimeZoneResponse(
            name=name,
            utc_offset_minutes=get_utc_offset_minutes(instant, name),
            country_name=country_names[country_code],
            comment=comments[0] if comments else None,
        )
        for country_code, _coordinates, name, *comments in _read_iana_table("zone.tab")
    ]
    utc = TimeZoneResponse(name="UTC", utc_offset_minutes=0, country_name=None, comment=None)
    return sorted([*time_zones, utc], key=lambda time_zone: time_zone.name)


@cache
def _read_iana_table(file_name: str) -> list[list[str]]:
    lines = files("tzdata.zoneinfo").joinpath(file_name).read_text(encoding="utf-8").splitlines()
    return [line.split("\t") for line in lines if not line.startswith("#")]
