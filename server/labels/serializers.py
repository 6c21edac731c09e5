from typing import Any

from rest_framework import serializers


class LabelPhotoSerializer(serializers.Serializer[Any]):
    photo = serializers.FileField(
        help_text="A JPEG, PNG, WebP or HEIC image of at most 15 MB and 50 megapixels."
    )


class LabelReadingSerializer(serializers.Serializer[Any]):
    ingredients = serializers.ListField(
        child=serializers.CharField(),
        help_text=(
            "The top-level ingredients in printed order; a compound keeps its bracketed parts. "
            "Empty when the photo shows no ingredient list."
        ),
    )
