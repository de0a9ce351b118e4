"""Durations, timestamps and dates as publishers spell them."""

import re
import warnings
from datetime import UTC, datetime

from dateutil import parser as date_parser

_NUMBER = r"\d{1,9}(?:[.,]\d+)?"
_CLOCK_TIME = re.compile(rf"(?:(?:(\d{{1,4}}):)?(\d{{1,5}}):)?({_NUMBER})(?::(\d{{3}}))?")
_TIME_WITH_UNITS = re.compile(
    rf"(?:P?T)?(?:({_NUMBER})h(?:ours?|rs?)?,?)?(?:({_NUMBER})m(?:inutes?|ins?)?,?)?"
    rf"(?:({_NUMBER})s(?:econds?|ecs?)?)?\.?",
    re.IGNORECASE,
)
_MAX_DURATION_SEC = 7 * 24 * 3600

_ZONE_OFFSET_HOURS = {
    "UT": 0, "WET": 0, "BST": 1, "WEST": 1, "CET": 1, "MEZ": 1, "CEST": 2, "MESZ": 2, "EET": 2,
    "SAST": 2, "EEST": 3, "MSK": 3, "IST": 5.5, "AWST": 8, "HKT": 8, "SGT": 8, "JST": 9, "KST": 9,
    "ACST": 9.5, "AEST": 10, "ACDT": 10.5, "AEDT": 11, "NZST": 12, "NZDT": 13, "BRT": -3,
    "ADT": -3, "AST": -4, "EDT": -4, "EST": -5, "CDT": -5, "CST": -6, "MDT": -6, "MST": -7,
    "PDT": -7, "PST": -8, "AKDT": -8, "AKST": -9, "HST": -10,
}  # fmt: skip
_ZONE_OFFSETS = {name: int(hours * 3600) for name, hours in _ZONE_OFFSET_HOURS.items()}
_WEEKDAY_PREFIX = re.compile(r"^[^\W\d]+\.?,\s*")
_ZONE_COMMENT = re.compile(r"\s\([^()]*\)$")
# dateutil reads "GMT+2" with the POSIX sign, which is the opposite of what publishers mean.
_ZONE_BEFORE_OFFSET = re.compile(r"(?:GMT|UTC)\s?(?=[+-]\d)")
_NUMERIC_DAY_AND_MONTH = re.compile(r"(\d\d?)([/.-])(\d\d?)\2\d{2,4}\b")
_MAX_DATE_LENGTH = 100
_DEFAULT_DATES = (datetime(2000, 1, 1, tzinfo=UTC), datetime(2004, 3, 3, tzinfo=UTC))


def parse_seconds(text: str) -> float | None:
    """Parse `90`, `1:30`, `00:01:30,500`, `00:01:30:500`, `1m 30s` or `PT1M30S`."""
    compact_text = "".join(text.split())
    if match := _CLOCK_TIME.fullmatch(compact_text):
        *units, milliseconds = match.groups()
    elif (match := _TIME_WITH_UNITS.fullmatch(compact_text)) and any(match.groups()):
        units, milliseconds = list(match.groups()), None
    else:
        return None
    hours, minutes, seconds = (float((unit or "0").replace(",", ".")) for unit in units)
    return round(hours * 3600 + minutes * 60 + seconds + int(milliseconds or 0) / 1000, 3)


def parse_json_seconds(value: object) -> float | None:
    """Parse a JSON time, which is a number of seconds or a string for `parse_seconds`."""
    return parse_seconds(str(value)) if isinstance(value, str | int | float) else None


def parse_duration(text: str) -> int | None:
    """Return whole seconds, or None when `text` is zero, implausible or not a duration."""
    seconds = round(parse_seconds(text) or 0)
    return seconds if 0 < seconds <= _MAX_DURATION_SEC else None


def parse_date(text: str) -> datetime | None:
    """Return the time in UTC, or None when `text` is not one complete, unambiguous date."""
    text = _WEEKDAY_PREFIX.sub("", text.strip()[:_MAX_DATE_LENGTH])
    text = _ZONE_BEFORE_OFFSET.sub("", _ZONE_COMMENT.sub("", text))
    numeric_date = _NUMERIC_DAY_AND_MONTH.match(text)
    is_day_first = numeric_date is not None and numeric_date[2] == "."
    if numeric_date and not is_day_first:
        first, second = int(numeric_date[1]), int(numeric_date[3])
        if first != second and max(first, second) <= 12:
            return None
    try:
        with warnings.catch_warnings(action="ignore", category=date_parser.UnknownTimezoneWarning):
            # A missing year, month or day comes from the default, so the two results differ.
            first_date, second_date = (
                date_parser.parse(text, default=date, dayfirst=is_day_first, tzinfos=_ZONE_OFFSETS)
                for date in _DEFAULT_DATES
            )
        if first_date != second_date:
            return None
        result: datetime = first_date.replace(tzinfo=first_date.tzinfo or UTC).astimezone(UTC)
    except (ValueError, OverflowError):
        return None
    return result
