"""Exact sums of money, per currency."""

from dataclasses import dataclass
from decimal import Decimal

from jornada.database import JsonObject


@dataclass
class CurrencyTotal:
    currency: str
    income: Decimal = Decimal("0.00")
    cost: Decimal = Decimal("0.00")

    @property
    def net(self) -> Decimal:
        return self.income - self.cost


class Totals:
    def __init__(self) -> None:
        self.totals_by_currency: dict[str, CurrencyTotal] = {}

    def add_money(self, money: JsonObject | None) -> None:
        if money is None:
            return
        currency = money["currency"]
        if currency not in self.totals_by_currency:
            self.totals_by_currency[currency] = CurrencyTotal(currency)
        if money["direction"] == "income":
            self.totals_by_currency[currency].income += Decimal(money["amount"])
        else:
            self.totals_by_currency[currency].cost += Decimal(money["amount"])

    def list_totals(self) -> list[CurrencyTotal]:
        return sorted(self.totals_by_currency.values(), key=lambda total: total.currency)
