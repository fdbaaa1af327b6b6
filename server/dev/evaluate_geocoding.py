"""Measures geocoding accuracy: `python -m dev.evaluate_geocoding CSV_PATH`.

The columns are label, lat, lon, expected_city and expected_country_code. In an expected value,
`|` separates alternatives, `*` skips the comparison and an empty value requires an empty result.
"""

import argparse
import csv
import unicodedata
from collections.abc import Iterable
from dataclasses import dataclass, field
from pathlib import Path

from pydantic import BaseModel, ValidationError

from waypost.geocoding.service import geocode_position
from waypost.schemas import Latitude, Longitude


class GeocodingCase(BaseModel):
    label: str
    lat: Latitude
    lon: Longitude
    expected_city: str
    expected_country_code: str


@dataclass
class Score:
    case_count: int = 0
    mismatches: list[str] = field(default_factory=list)

    def add_result(self, label: str, expected: str, actual: str | None) -> None:
        if expected == "*":
            return
        self.case_count += 1
        if normalize_name(actual or "") not in map(normalize_name, expected.split("|")):
            self.mismatches.append(f"{label}: expected {expected!r}, got {actual!r}")

    def format_accuracy(self) -> str:
        if self.case_count == 0:
            return "no cases"
        match_count = self.case_count - len(self.mismatches)
        return f"{match_count}/{self.case_count} ({match_count / self.case_count:.1%})"


def normalize_name(name: str) -> str:
    """Removes case, accents, spaces and punctuation."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKD", name).casefold()))


def read_cases(csv_path: Path) -> list[GeocodingCase]:
    with csv_path.open(encoding="utf-8-sig", newline="") as file:
        return [GeocodingCase.model_validate(row) for row in csv.DictReader(file)]


def evaluate_cases(cases: Iterable[GeocodingCase]) -> dict[str, Score]:
    city_score, country_score = Score(), Score()
    for case in cases:
        place = geocode_position(case.lat, case.lon)
        city_score.add_result(case.label, case.expected_city, place.city)
        country_score.add_result(case.label, case.expected_country_code, place.country_code)
    return {"city": city_score, "country": country_score}


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("csv_path", type=Path)
    parser.add_argument("--show-mismatches", action="store_true")
    arguments = parser.parse_args()
    try:
        geocoding_cases = read_cases(arguments.csv_path)
    except (OSError, UnicodeDecodeError, ValidationError) as error:
        parser.error(str(error))
    for field_name, score in evaluate_cases(geocoding_cases).items():
        print(f"{field_name}: {score.format_accuracy()}")
        if arguments.show_mismatches:
            for mismatch in score.mismatches:
                print(f"  {mismatch}")
