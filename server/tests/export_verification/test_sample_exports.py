import csv
import json
from pathlib import Path

import openpyxl
import pytest

from tests.export_verification.verifier import verify_export

SAMPLE_DIRECTORY = Path(__file__).parents[3] / "packages/formats/test/fixtures"


@pytest.fixture
def export():
    return json.loads((SAMPLE_DIRECTORY / "export-v1.json").read_bytes())


@pytest.fixture
def workbook():
    return openpyxl.load_workbook(SAMPLE_DIRECTORY / "export-v1.xlsx")


def test_verifies_every_vote_of_the_sample(export):
    assert verify_export(export) == len(export["votes"]) == 17


def test_rejects_a_changed_vote(export):
    export["votes"][0]["ts"] += 1

    with pytest.raises(AssertionError, match="vote signature"):
        verify_export(export)


def test_rejects_a_vote_removed_from_a_published_result(export):
    del export["votes"][0]

    with pytest.raises(AssertionError, match="votesHash"):
        verify_export(export)


def test_rejects_a_changed_count(export):
    export["polls"][0]["options"][0]["count"] += 1

    with pytest.raises(AssertionError, match="option counts"):
        verify_export(export)


def test_rejects_a_co_admin_whom_no_event_adds(export):
    del export["adminEvents"][0]

    with pytest.raises(AssertionError, match="admin event author"):
        verify_export(export)


def test_workbook_holds_the_votes_of_the_json_export(export, workbook):
    header, *rows = workbook["Votes"].values
    votes = [dict(zip(header, row, strict=True)) for row in rows]
    for vote in votes:
        vote["value"] = bytes.fromhex(vote.pop("valueHex") or "").decode()

    assert votes == export["votes"]


def test_workbook_stores_a_write_in_that_looks_like_a_formula_as_text(workbook):
    cell = workbook["Results"]["C5"]

    assert (cell.value, cell.data_type) == ("=1+1", "s")


def test_csv_starts_with_the_counts():
    with (SAMPLE_DIRECTORY / "export-v1.csv").open(encoding="utf-8-sig", newline="") as file:
        first_row = next(csv.DictReader(file))

    assert (first_row["label"], first_row["count"]) == ("Zoé Ibáñez", "3")
