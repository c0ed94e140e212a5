"""The text columns that the PDF table and the Excel sheet share."""

from collections.abc import Callable

from jornada.reports.entries import ReportEntry
from jornada.reports.source import ReportSource


def describe_signatures(source: ReportSource, entry: ReportEntry) -> str:
    outdated_suffix = f" ({source.labels['outdated'].lower()})"
    return ", ".join(
        signature.typed_name + ("" if signature.is_current else outdated_suffix)
        for signature in entry.signatures
    )


def describe_transcripts(source: ReportSource, entry: ReportEntry) -> str:
    return "\n".join(filter(None, map(entry.get_transcript, entry.list_attachments("audio"))))


TEXT_GETTERS: dict[str, Callable[[ReportSource, ReportEntry], str]] = {
    "logbook": lambda source, entry: source.get_logbook_name(entry.logbook_id),
    "title": lambda source, entry: entry.content["title"],
    "text": lambda source, entry: entry.content["text"],
    "kind": lambda source, entry: source.labels[f"kind_{entry.content['details']['kind']}"],
    "author": lambda source, entry: source.get_member_name(entry.author_id),
    "responsible": lambda source, entry: source.get_member_name(entry.content["responsible_id"]),
    "tags": lambda source, entry: ", ".join(tag["label"] for tag in entry.content["tags"]),
    "supplier": lambda source, entry: entry.content["supplier"],
    "signatures": describe_signatures,
    "transcript": describe_transcripts,
}
