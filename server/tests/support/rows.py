"""Direct access to stored rows, for states that take days or another feature to reach."""

from sqlalchemy import func, select, update


def update_rows(server, model, *conditions, **values):
    with server.runtime.begin_transaction() as transaction:
        transaction.session.execute(update(model).where(*conditions).values(**values))


def count_rows(server, model):
    with server.runtime.begin_snapshot() as session:
        return session.scalar(select(func.count()).select_from(model))
