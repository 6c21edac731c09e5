import uuid
from typing import Any

from rest_framework import serializers
from rest_framework.authtoken.models import Token


class DeviceIdField(serializers.UUIDField):
    """Rejects the integers that UUIDField accepts: a guessable id would open another's account."""

    def to_internal_value(self, data: uuid.UUID | str | int) -> uuid.UUID:
        return super().to_internal_value(str(data))


class SignInSerializer(serializers.Serializer[Any]):
    deviceId = DeviceIdField(source="device_id")


class CredentialsSerializer(serializers.Serializer[Token]):
    token = serializers.CharField(source="key")
    userId = serializers.UUIDField(source="user_id")
