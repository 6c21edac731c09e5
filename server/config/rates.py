import re
from typing import NamedTuple

from django.core.exceptions import ImproperlyConfigured

SECONDS_BY_PERIOD = {"second": 1, "minute": 60, "hour": 3600, "day": 86400}
RATE_PATTERN = re.compile(rf"\s*([0-9]+)\s*/({'|'.join(SECONDS_BY_PERIOD)})")


class Rate(NamedTuple):
    request_limit: int
    window_seconds: int


def parse_rate(text: str) -> Rate:
    match = RATE_PATTERN.fullmatch(text)
    if match is None:
        raise ImproperlyConfigured(
            f"a RATE_LIMIT_* value must be a count and one of {', '.join(SECONDS_BY_PERIOD)}, "
            f"such as 30/minute; received {text!r}"
        )
    return Rate(int(match[1]), SECONDS_BY_PERIOD[match[2]])
