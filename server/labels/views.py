from drf_spectacular.utils import OpenApiResponse, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from config.errors import ApiErrorSerializer
from labels.parsers import PhotoUploadParser
from labels.serializers import LabelPhotoSerializer, LabelReadingSerializer
from labels.service import read_label


class LabelReadingView(APIView):
    parser_classes = [PhotoUploadParser]
    throttle_scope = "labels"

    @extend_schema(
        operation_id="readLabel",
        request=LabelPhotoSerializer,
        responses={
            200: LabelReadingSerializer,
            400: OpenApiResponse(ApiErrorSerializer, "`invalid` or `invalid_photo`"),
            413: OpenApiResponse(ApiErrorSerializer, "`photo_too_large`"),
            422: OpenApiResponse(ApiErrorSerializer, "`blurred` or `too_dark`"),
            429: OpenApiResponse(ApiErrorSerializer, "`throttled` or `reader_busy`"),
        },
    )
    def post(self, request: Request) -> Response:
        """Returns the ingredient list in a photo. The photo is read in memory and discarded."""
        serializer = LabelPhotoSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        ingredients = read_label(serializer.validated_data["photo"])
        return Response(LabelReadingSerializer({"ingredients": ingredients}).data)
