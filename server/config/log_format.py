import logging
import traceback


class RedactingFormatter(logging.Formatter):
    """Formats a record without request paths and exception messages, which can hold user input."""

    def format(self, record: logging.LogRecord) -> str:
        header = f"{self.formatTime(record)} {record.levelname} {record.name}"
        exception = record.exc_info[1] if record.exc_info else None
        return f"{header} {format_message(record)}\n{format_stack(exception)}".rstrip()


def format_message(record: logging.LogRecord) -> str:
    request = getattr(record, "request", None)
    if request is None:
        return record.getMessage()
    resolver_match = getattr(request, "resolver_match", None)
    route = f"/{resolver_match.route}" if resolver_match else "an unresolved route"
    return f"status {getattr(record, 'status_code', 'unknown')} on {route}"


def format_stack(exception: BaseException | None) -> str:
    if exception is None:
        return ""
    frames = "".join(traceback.format_tb(exception.__traceback__))
    exception_name = f"{type(exception).__module__}.{type(exception).__qualname__}"
    return f"{format_stack(exception.__cause__)}{frames}{exception_name}\n"
