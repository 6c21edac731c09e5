import hashlib
import uuid
from typing import ClassVar

from django.db import models


class UserManager(models.Manager["User"]):
    def get_or_create_for_device(self, device_id: uuid.UUID) -> "User":
        """Locks the user's row until the transaction ends, so that deletion has to wait."""
        device_id_hash = hashlib.sha256(device_id.bytes).hexdigest()
        # An upsert cannot violate the unique constraint, whose error PostgreSQL logs with the hash.
        self.bulk_create(
            [User(device_id_hash=device_id_hash)],
            update_conflicts=True,
            unique_fields=["device_id_hash"],
            update_fields=["device_id_hash"],
        )
        return self.get(device_id_hash=device_id_hash)


class User(models.Model):
    """An anonymous account. It has no name, email address, password or sign-in history."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    device_id_hash = models.CharField(max_length=64, unique=True)

    objects: ClassVar[UserManager] = UserManager()

    # The attributes that Django and DRF require of AUTH_USER_MODEL.
    USERNAME_FIELD = "device_id_hash"
    REQUIRED_FIELDS: ClassVar[list[str]] = []
    is_active = True
    is_anonymous = False
    is_authenticated = True

    def __str__(self) -> str:
        return str(self.id)


class RateLimitCounter(models.Model):
    """The number of requests that one bucket of clients made in one time window."""

    key = models.TextField(primary_key=True)
    request_count = models.PositiveIntegerField()
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return self.key
