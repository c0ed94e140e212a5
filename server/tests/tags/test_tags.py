from tests.support.changes import build_change, build_tag, list_statuses


def build_recolor(tag):
    return build_change(
        "tag", "update_tag", tag["id"], {"color": {"base_value": None, "new_value": "#336699"}}
    )


def test_two_spellings_of_a_label_make_one_tag(owner, logbook_id):
    owner.create_entry(logbook_id, tags=[build_tag(owner.workspace_id, "Hormigón")])
    owner.add_member("member").create_entry(logbook_id, tags=[build_tag(owner.workspace_id, "hormigon")])

    assert [tag["label"] for tag in owner.pull_records("tag")] == ["Hormigón"]


def test_collaborator_receives_an_old_tag_once_their_logbook_uses_it(owner, logbook_id):
    tag = build_tag(owner.workspace_id, "Concrete")
    owner.create_entry(owner.create_logbook("South site"), tags=[tag])
    collaborator = owner.add_member("viewer", logbook_ids=[logbook_id])
    first_page = collaborator.pull()

    owner.create_entry(logbook_id, tags=[tag])

    assert first_page["records"]["tag"] == []
    assert [record["id"] for record in collaborator.pull(first_page["next_since"])["records"]["tag"]] == [
        tag["id"]
    ]


def test_only_an_admin_recolors_a_tag(owner, logbook_id):
    tag = build_tag(owner.workspace_id, "Concrete")
    owner.create_entry(logbook_id, tags=[tag])

    assert list_statuses(owner.add_member("member").push(build_recolor(tag))) == [403]
    assert owner.add_member("admin").apply_change(build_recolor(tag))["color"] == "#336699"
