import logging

from gunicorn.config import Config
from gunicorn.glogging import Logger

from config.log_format import RedactingFormatter

# Gunicorn continues these messages with the client's address or the request's URL.
REQUEST_MESSAGE_PREFIXES = ("Invalid request", "Error handling request")


class RedactingLogger(Logger):  # type: ignore[misc]  # Gunicorn has no type annotations.
    def setup(self, cfg: Config) -> None:
        super().setup(cfg)
        self.error_log.addFilter(truncate_request_message)
        for handler in self.error_log.handlers:
            handler.setFormatter(RedactingFormatter())


def truncate_request_message(record: logging.LogRecord) -> bool:
    for prefix in REQUEST_MESSAGE_PREFIXES:
        if str(record.msg).startswith(prefix):
            record.msg, record.args = prefix, ()
    return True
