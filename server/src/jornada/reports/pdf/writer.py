"""The PDF report, with or without photos."""

from concurrent.futures import ThreadPoolExecutor
from itertools import count
from pathlib import Path

from jornada.reports.pdf.columns import list_pdf_columns
from jornada.reports.pdf.details import has_details, write_details
from jornada.reports.pdf.document import Document
from jornada.reports.pdf.overview import write_entry_table, write_heading, write_stock_table, write_summary
from jornada.reports.pdf.photos import prepare_photos
from jornada.reports.source import ReportSource
from jornada.reports.totals import Totals

# Pillow and the file store release the GIL.
PHOTO_THREAD_COUNT = 4


def write_pdf(source: ReportSource, output_path: Path) -> None:
    document = Document(source, output_path)
    entries = list(source.iterate_entries())
    columns = list_pdf_columns(source, entries)
    detailed_entries = [entry for entry in entries if has_details(source, entry, columns)]
    totals = Totals()
    if source.design.shows_money:
        for entry in entries:
            totals.add_money(entry.content["money"])
    step_numbers = count(1)

    def complete_step() -> None:
        source.record_progress(next(step_numbers) / (len(entries) + len(detailed_entries)))

    with ThreadPoolExecutor(PHOTO_THREAD_COUNT) as executor:
        photo_files = prepare_photos(document, entries if source.format == "pdf_photos" else [], executor)
        write_heading(document)
        write_summary(document, entries, totals.list_totals())
        write_entry_table(document, columns, entries, totals.list_totals(), complete_step)
        write_stock_table(document)
        for index, entry in enumerate(detailed_entries):
            write_details(document, entry, photo_files, is_first=index == 0)
            complete_step()
    document.save()
