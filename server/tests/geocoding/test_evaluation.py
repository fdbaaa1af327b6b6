import pytest

from dev.evaluate_geocoding import Score, evaluate_cases, read_cases


@pytest.mark.parametrize(
    ("expected", "actual", "accuracy"),
    [
        ("sao-paulo", "São Paulo", "1/1 (100.0%)"),
        ("Lisboa|Lisbon", "Lisbon", "1/1 (100.0%)"),
        ("", None, "1/1 (100.0%)"),
        ("", "Lisbon", "0/1 (0.0%)"),
        ("Lisbon", None, "0/1 (0.0%)"),
        ("*", "Lisbon", "no cases"),
    ],
)
def test_score_compares_names(expected, actual, accuracy):
    score = Score()

    score.add_result("label", expected, actual)

    assert score.format_accuracy() == accuracy


def test_cities_and_countries_are_scored_separately(tmp_path):
    csv_path = tmp_path / "cases.csv"
    csv_path.write_text("label,lat,lon,expected_city,expected_country_code\nA,38.71,-9.14,Porto,PT")

    scores = evaluate_cases(read_cases(csv_path))

    assert scores["city"].mismatches == ["A: expected 'Porto', got 'Lisbon'"]
    assert scores["country"].format_accuracy() == "1/1 (100.0%)"
