from typing import Any

from rest_framework import serializers
from rest_framework.authtoken.models import Token


class SignInSerializer(serializers.Serializer[Any]):
    deviceId = serializers.UUIDField(source="device_id")


class CredentialsSerializer(serializers.Serializer[Token]):
    token = serializers.CharField(source="key")
    userId = serializers.UUIDField(source="user_id")
