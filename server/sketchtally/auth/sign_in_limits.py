"""The rate limits on sign-in codes.

The limits for an address are higher than those for an address and an IP together, so one IP
cannot exhaust them and lock the owner out.
"""

from datetime import timedelta

from sketchtally.auth.rate_limits import RateLimit

_LOCKOUT_DURATION = timedelta(minutes=15)
_HOUR = timedelta(hours=1)
_DAY = timedelta(days=1)


def build_ip_limit(client_ip: str, *, requests_per_hour: int) -> RateLimit:
    return RateLimit("code_requests_per_ip", client_ip, requests_per_hour, _HOUR)


def build_address_limits(event_name: str, *, email: str, client_ip: str) -> list[RateLimit]:
    email_and_ip = f"{email} {client_ip}"
    return [
        RateLimit(f"{event_name}_lockout", email_and_ip, 5, _LOCKOUT_DURATION, is_lockout=True),
        RateLimit(f"daily_{event_name}_per_address_and_ip", email_and_ip, 10, _DAY),
        RateLimit(f"daily_{event_name}_per_address", email, 30, _DAY),
    ]
