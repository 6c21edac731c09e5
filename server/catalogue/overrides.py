import uuid
from typing import Any

from django.conf import settings
from rest_framework.exceptions import ValidationError

from accounts.models import User
from catalogue.models import IngredientOverride


def save_override(user: User, product_id: uuid.UUID, values: dict[str, Any]) -> IngredientOverride:
    """Stores `values` unless a newer edit is stored, and returns the stored override.

    The caller must hold the user's row lock.
    """
    overrides = IngredientOverride.objects.filter(user=user)
    stored = overrides.filter(product_id=product_id).first()
    if stored and stored.edited_at > values["edited_at"]:
        return stored
    override_limit = settings.MAX_OVERRIDES_PER_USER
    if not stored and overrides.count() >= override_limit:
        raise ValidationError(f"a user can store at most {override_limit} overrides")
    override = IngredientOverride(
        pk=stored.pk if stored else None, user=user, product_id=product_id, **values
    )
    override.save()
    return override
