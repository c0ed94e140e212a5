"""Tells a report's reader which entries were left out."""

from decimal import Decimal

from sqlalchemy import select

from jornada.reports.source import ReportSource
from jornada.tags.models import Tag


def describe_filters(source: ReportSource) -> str:
    """Return the filters besides logbook and dates, which the subtitle states. Empty if there are none."""
    entry_filter, labels = source.filter, source.labels
    parts = []
    if entry_filter.text and entry_filter.text.strip():
        parts.append(f"“{entry_filter.text.strip()}”")
    if entry_filter.kind:
        parts.append(labels[f"kind_{entry_filter.kind}"])
    if entry_filter.tag_ids:
        parts.append(f"{labels['tags']}: {', '.join(list_tag_labels(source))}")
    for sign, amount in (("≥", entry_filter.amount_min), ("≤", entry_filter.amount_max)):
        if amount:
            parts.append(f"{labels['amount']} {sign} {source.formatter.format_number(Decimal(amount))}")
    if entry_filter.supplier:
        parts.append(f"{labels['supplier']}: {entry_filter.supplier}")
    if entry_filter.responsible_id:
        parts.append(f"{labels['responsible']}: {source.get_member_name(entry_filter.responsible_id)}")
    if entry_filter.is_signed is not None:
        parts.append(labels["filter_signed" if entry_filter.is_signed else "filter_unsigned"])
    return f"{labels['filters']} · {' · '.join(parts)}" if parts else ""


def list_tag_labels(source: ReportSource) -> list[str]:
    """Return the labels of the filter's tags that the report's logbooks use."""
    query = select(Tag.label).where(
        Tag.workspace_id == source.access.workspace_id,
        Tag.id.in_(source.filter.tag_ids or []),
        Tag.logbook_ids.overlap(list(source.scope.logbook_names)),
    )
    return sorted(source.session.scalars(query))
