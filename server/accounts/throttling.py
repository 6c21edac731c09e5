import ipaddress
from datetime import UTC, datetime
from typing import TYPE_CHECKING

from django.db import connection
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.request import Request
from rest_framework.settings import api_settings
from rest_framework.throttling import BaseThrottle

from accounts.models import RateLimitCounter
from config.rates import parse_rate

if TYPE_CHECKING:
    from rest_framework.views import APIView

DEFAULT_SCOPE = "api"
# 20 bits: about 4,000 IPv4 addresses share each bucket, so a key cannot be reversed to an address.
BUCKET_HEX_LENGTH = 5
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64

INCREMENT_SQL = """
    INSERT INTO accounts_ratelimitcounter AS counter (key, request_count, expires_at)
    VALUES (%s, 1, %s)
    ON CONFLICT (key) DO UPDATE SET request_count = counter.request_count + 1
    RETURNING request_count
"""


class DatabaseRateThrottle(BaseThrottle):
    """A fixed-window rate limit, per user or, before sign-in, per client address.

    DRF's own throttles read and then write a cache entry, so concurrent workers lose counts, and
    their keys hold the address. This one increments a PostgreSQL row atomically.
    """

    remaining_seconds: float | None = None

    def allow_request(self, request: Request, view: "APIView") -> bool:
        scope = getattr(view, "throttle_scope", None) or DEFAULT_SCOPE
        request_limit, window_seconds = parse_rate(str(api_settings.DEFAULT_THROTTLE_RATES[scope]))
        timestamp = timezone.now().timestamp()
        window_end = (int(timestamp) // window_seconds + 1) * window_seconds
        self.remaining_seconds = window_end - timestamp

        window_key = f"{scope}:{window_end}"
        digest = salted_hmac(window_key, self.get_client_id(request), algorithm="sha256")
        request_count = increment_counter(
            key=f"{window_key}:{digest.hexdigest()[:BUCKET_HEX_LENGTH]}",
            expires_at=datetime.fromtimestamp(window_end, UTC),
        )
        return request_count <= request_limit

    def wait(self) -> float | None:
        return self.remaining_seconds

    def get_client_id(self, request: Request) -> str:
        if request.user.is_authenticated:
            return str(request.user.pk)
        return get_subscriber_network(self.get_ident(request) or "")


def get_subscriber_network(address: str) -> str:
    """Returns the /64 network of an IPv6 address, since one subscriber holds all of it."""
    try:
        ipv6_address = ipaddress.IPv6Address(address)
    except ValueError:
        return address
    network = ipaddress.IPv6Network((ipv6_address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(ipv6_address.ipv4_mapped or network)


def increment_counter(key: str, expires_at: datetime) -> int:
    with connection.cursor() as cursor:
        cursor.execute(INCREMENT_SQL, [key, expires_at])
        request_count: int = cursor.fetchone()[0]
    if request_count == 1:
        RateLimitCounter.objects.filter(expires_at__lt=timezone.now()).delete()
    return request_count
