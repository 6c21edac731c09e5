import uuid

from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="User",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("device_id_hash", models.CharField(max_length=64, unique=True)),
            ],
        ),
        migrations.CreateModel(
            name="RateLimitCounter",
            fields=[
                ("key", models.TextField(primary_key=True, serialize=False)),
                ("request_count", models.PositiveIntegerField()),
                ("expires_at", models.DateTimeField(db_index=True)),
            ],
        ),
        # Counters are short-lived: keep them out of the write-ahead log, replicas and its archives.
        migrations.RunSQL(
            "ALTER TABLE accounts_ratelimitcounter SET UNLOGGED", migrations.RunSQL.noop
        ),
    ]
