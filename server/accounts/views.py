from django.db import transaction
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.authtoken.models import Token
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import lock_user
from accounts.models import User
from accounts.serializers import CredentialsSerializer, SignInSerializer


class AnonymousSignInView(APIView):
    authentication_classes = []
    permission_classes = []
    throttle_scope = "sign_in"

    @extend_schema(
        operation_id="signInAnonymously", request=SignInSerializer, responses=CredentialsSerializer
    )
    @transaction.atomic
    def post(self, request: Request) -> Response:
        """Returns the credentials of the device's account, which is created on first use."""
        serializer = SignInSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        user = User.objects.get_or_create_for_device(serializer.validated_data["device_id"])
        token, _ = Token.objects.get_or_create(user=user)
        return Response(CredentialsSerializer(token).data)


class CurrentUserView(APIView):
    @extend_schema(operation_id="deleteCurrentUser", responses={204: None})
    @transaction.atomic
    def delete(self, request: Request) -> Response:
        """Deletes the account, its token and its overrides."""
        lock_user(request).delete()
        return Response(status=status.HTTP_204_NO_CONTENT)
