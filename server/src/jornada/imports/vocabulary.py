"""The English and Spanish words of headers and values, in the spelling of `normalize_words`."""

import re
from functools import lru_cache
from typing import Literal

from jornada.imports.schemas import ImportField, MoneyDirection
from jornada.text import normalize_text

# Where two columns name one field, the one with the earlier header takes it.
HEADER_LISTS: dict[ImportField, str] = {
    "date": "date, fecha, date time, datetime, date and time, fecha y hora, fecha hora, timestamp, "
    "occurred at, occurred, day, dia, when, created at, created",
    "time": "time, hora, hour, time in, hora de entrada, hora entrada",
    "title": "title, titulo, subject, asunto, concepto, concept, activity, actividad, summary, resumen, "
    "task, tarea, work, trabajo, labor, event, evento, description, descripcion",
    "text": "text, texto, notes, note, notas, nota, details, detail, detalles, detalle, comments, comment, "
    "comentarios, comentario, observations, observaciones, observacion, remarks, memo, transcript, "
    "transcripcion",
    "tags": "tags, tag, etiquetas, etiqueta, labels, label, category, categoria, categories, categorias, "
    "rubro, type, tipo, kind",
    "amount": "amount, importe, monto, total, value, valor, price, precio, sum, suma",
    "cost": "cost, costs, coste, costes, costo, costos, gasto, gastos, expense, expenses, egreso, egresos, "
    "debit, debe, cargos, money out, paid out, spent",
    "income": "income, ingreso, ingresos, revenue, credit, haber, abono, abonos, money in, paid in, sales, "
    "ventas, cobro, cobros",
    "direction": "cost or income, gasto o ingreso, cost income, income expense, ingreso gasto, "
    "gasto ingreso, amount direction, direction",
    "currency": "currency, moneda, divisa",
    "supplier": "supplier, proveedor, vendor, payee, merchant, store, tienda, comercio",
    "responsible": "responsible, responsable, responsible person, encargado, assignee, assigned to, "
    "asignado a, in charge",
    "item": "item, articulo, item name, product, producto, material, insumo, part",
    "sku": "sku, codigo, code, item code, referencia, ref",
    "quantity": "quantity, cantidad, qty, cant, units, unidades",
    "quantity_in": "in, entrada, entradas, quantity in, qty in, stock in, received",
    "quantity_out": "out, salida, salidas, quantity out, qty out, stock out, issued, used",
    "movement": "movement, movimiento, in out, in or out, entrada salida, entrada o salida",
    "unit": "unit, unidad, ud, uom, unit of measure, unidad de medida, medida",
    "person": "person, persona, person name, visitor, visitante, worker, trabajador, name, nombre",
    "role": "role, cargo, rol, puesto, position",
    "organization": "organization, organisation, organizacion, company, empresa",
    "purpose": "purpose, motivo, reason, proposito",
}
HEADERS = {field: names.split(", ") for field, names in HEADER_LISTS.items()}
FIELDS_BY_HEADER = {name: field for field, names in HEADERS.items() for name in names}
# A word that names the field also within a longer header, as in "Fecha de compra".
FIELDS_BY_KEYWORD: dict[str, ImportField] = {
    word: FIELDS_BY_HEADER[word]
    for word in (
        *("date", "fecha", "amount", "importe", "monto", "total", "cost", "coste", "costo", "supplier"),
        *("proveedor", "vendor", "description", "descripcion", "notes", "notas", "quantity", "cantidad"),
    )
}
# A price per unit is not the entry's amount.
UNIT_PRICE_WORDS = {"unit", "unitario", "unidad", "per", "por", "each"}
TOTAL_PATTERN = re.compile(r"(grand? |sub ?)?total(s|es)?\b|suma?\b")

COST_WORDS = "cost, costs, coste, costo, gasto, gastos, expense, egreso, debit, cargo, compra, purchase, pago"
INCOME_WORDS = "income, ingreso, ingresos, revenue, credit, abono, venta, sale, cobro"
DIRECTIONS_BY_WORD: dict[str, MoneyDirection] = {
    **dict.fromkeys(COST_WORDS.split(", "), "cost"),
    **dict.fromkeys(INCOME_WORDS.split(", "), "income"),
}
IN_WORDS = "in, entrada, entradas, e, ingreso, received, recibido, compra, purchase"
OUT_WORDS = "out, salida, salidas, s, egreso, used, issued, consumo, uso, venta, sale"
MOVEMENTS_BY_WORD: dict[str, Literal["in", "out"]] = {
    **dict.fromkeys(IN_WORDS.split(", "), "in"),
    **dict.fromkeys(OUT_WORDS.split(", "), "out"),
}
# The values of the Excel report's Kind column. An entry's kind follows from its item or person.
KIND_WORDS = {"general", "item movement", "movimiento", "person", "persona"}
# What people and programs write in a cell that has no value.
PLACEHOLDERS = {"-", "--", "\u2013", "\u2014", "n/a", "na", "n/d", "null", "none", "nan"}


@lru_cache(4096)
def normalize_words(text: str) -> str:
    """Return the words of `text` without case, accents, punctuation or a part in brackets."""
    spaced_text = re.sub(r"(?<=[a-z])(?=[A-Z])|\(.*?\)|\[.*?\]", " ", text[:200])
    return " ".join(re.findall(r"[a-z0-9]+", normalize_text(spaced_text)))
