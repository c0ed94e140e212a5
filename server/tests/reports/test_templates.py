import pytest

from tests.reports.support import build_create_template, create_template
from tests.support.changes import build_change


def build_update(template, **new_values):
    fields = {name: {"base_value": template[name], "new_value": value} for name, value in new_values.items()}
    return build_change("report_template", "update_report_template", template["id"], fields)


def build_delete(template):
    return build_change("report_template", "delete_report_template", template["id"])


def test_viewer_receives_templates(owner):
    template = create_template(owner)

    assert owner.add_member("viewer").pull_records("report_template") == [template]


def test_member_cannot_create_a_template(owner):
    [result] = owner.add_member("member").push(build_create_template())

    assert result["error"]["code"] == "permission_denied"


def test_edits_of_different_fields_are_both_kept(owner):
    template = create_template(owner)
    owner.apply_change(build_update(template, name="Monthly"))

    updated_template = owner.apply_change(build_update(template, columns=["title"]))

    assert (updated_template["name"], updated_template["columns"]) == ("Monthly", ["title"])


@pytest.mark.parametrize("columns", [[], ["title", "title"], ["unknown"]])
def test_invalid_columns_are_refused(owner, columns):
    [result] = owner.push(build_create_template(columns=columns))

    assert result["status"] == 422


def test_deleted_template_is_no_longer_pulled(owner):
    owner.apply_change(build_delete(create_template(owner)))

    assert owner.pull_records("report_template") == []


def test_edit_of_a_deleted_template_is_rejected(owner):
    template = create_template(owner)
    owner.apply_change(build_delete(template))

    [result] = owner.push(build_update(template, name="Monthly"))

    assert result["error"]["code"] == "parent_deleted"
