import re

GTIN_LENGTH = 14
SHORT_CODE_LENGTH = 8
# Sources that store barcodes as numbers drop leading zeros, but no real code is shorter than this.
MIN_SIGNIFICANT_DIGITS = 6


def normalize_barcode(barcode: str) -> str | None:
    """Returns the GTIN-14 of a UPC-A, UPC-E, EAN-8, EAN-13 or GTIN-14 code.

    Spaces, hyphens and the number of leading zeros are ignored. Returns None when `barcode` is not
    such a code or its check digit is wrong.
    """
    digits = re.sub(r"[\s-]", "", barcode).lstrip("0")
    if not re.fullmatch(rf"[0-9]{{{MIN_SIGNIFICANT_DIGITS},{GTIN_LENGTH}}}", digits):
        return None
    for candidate in get_interpretations(digits):
        if has_valid_check_digit(candidate):
            return candidate.zfill(GTIN_LENGTH)
    return None


def get_interpretations(digits: str) -> list[str]:
    """Lists the codes that `digits` can stand for. Eight digits are either UPC-E or EAN-8."""
    code = digits.zfill(SHORT_CODE_LENGTH)
    if len(code) == SHORT_CODE_LENGTH and code.startswith("0"):
        return [expand_upc_e(code), code]
    if len(code) == SHORT_CODE_LENGTH and code.startswith("1"):
        return [code, expand_upc_e(code)]
    return [code]


def expand_upc_e(code: str) -> str:
    number_system, body, mode, check_digit = code[0], code[1:6], code[6], code[7]
    if mode in "012":
        expanded_body = f"{body[:2]}{mode}0000{body[2:]}"
    elif mode in "34":
        expanded_body = f"{body[: int(mode)]}00000{body[int(mode) :]}"
    else:
        expanded_body = f"{body}0000{mode}"
    return number_system + expanded_body + check_digit


def calculate_check_digit(payload: str) -> str:
    weighted_sum = 3 * sum(map(int, payload[::-2])) + sum(map(int, payload[-2::-2]))
    return str(-weighted_sum % 10)


def has_valid_check_digit(code: str) -> bool:
    return calculate_check_digit(code[:-1]) == code[-1]
