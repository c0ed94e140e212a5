from uuid import UUID

import pytest

from jornada.auth.models import User
from tests.support.changes import create_id
from tests.support.rows import update_rows

TRAINING = {
    "topic": "reports",
    "preferred_date": "2027-02-01",
    "time_of_day": "morning",
    "time_zone": "Europe/Madrid",
    "phone": "+34 600 123 456",
}


@pytest.fixture
def customer(server):
    return server.sign_in("Ana Ruiz")


@pytest.fixture
def staff(server):
    user = server.sign_in("Marta Gil")
    update_rows(server, User, User.id == UUID(user.id), is_support_staff=True)
    return user


def send_message(author, customer, text="The report has no logo.", message_id=None):
    body = {"id": message_id or create_id(), "text": text}
    return author.request("POST", f"/support/conversations/{customer.id}/messages", json=body)


def request_training(customer):
    body = {"id": create_id(), "text": "We are 12.", "training": TRAINING}
    customer.request("POST", "/support/training-requests", json=body).raise_for_status()


def list_messages(reader, customer):
    return reader.request("GET", f"/support/conversations/{customer.id}").json()["messages"]


def list_email_texts(server, address):
    server.run_jobs()
    return [message.get_body("plain").get_content() for message in server.list_emails(address)]


def test_message_is_emailed_to_the_operator(server, settings, customer):
    send_message(customer, customer).raise_for_status()

    [text] = list_email_texts(server, settings.support_email)

    assert "The report has no logo." in text
    assert customer.email in text


def test_retried_message_is_stored_and_emailed_once(server, settings, customer):
    message_id = create_id()

    send_message(customer, customer, message_id=message_id).raise_for_status()
    send_message(customer, customer, message_id=message_id).raise_for_status()

    assert len(list_messages(customer, customer)) == 1
    assert len(list_email_texts(server, settings.support_email)) == 1


def test_reply_follows_the_message_under_the_name_of_its_author(customer, staff):
    send_message(customer, customer).raise_for_status()

    send_message(staff, customer, "Add it to the template.").raise_for_status()

    messages = list_messages(customer, customer)
    assert [(message["author_name"], message["is_reply"]) for message in messages] == [
        ("Ana Ruiz", False),
        ("Marta Gil", True),
    ]


def test_reply_is_announced_on_the_websocket(customer, staff):
    with customer.open_websocket() as websocket:
        send_message(staff, customer).raise_for_status()

        assert websocket.receive_json()["name"] == "support.replied"


def test_reply_is_emailed_in_the_language_of_the_customer(server, customer, staff):
    customer.request("PATCH", "/me", json={"language": "es"}).raise_for_status()

    send_message(staff, customer, "Añádelo a la plantilla.").raise_for_status()

    [text] = list_email_texts(server, customer.email)
    assert "te ha respondido" in text
    assert "Añádelo a la plantilla." in text


def test_reply_is_not_emailed_to_a_customer_who_opted_out(server, customer, staff):
    customer.request("PATCH", "/me", json={"receives_email_notifications": False}).raise_for_status()

    send_message(staff, customer).raise_for_status()

    assert list_email_texts(server, customer.email) == []


def test_reading_marks_only_the_messages_of_the_other_side(customer, staff):
    send_message(customer, customer).raise_for_status()
    send_message(staff, customer).raise_for_status()

    customer.request("POST", f"/support/conversations/{customer.id}/read").raise_for_status()

    assert [message["is_read"] for message in list_messages(customer, customer)] == [False, True]


def test_inbox_lists_waiting_conversations_before_answered_ones(server, customer, staff):
    answered_customer = server.sign_in("Luis Mora")
    send_message(customer, customer, "First").raise_for_status()
    send_message(customer, customer, "Second").raise_for_status()
    send_message(answered_customer, answered_customer).raise_for_status()
    send_message(staff, answered_customer, "Solved").raise_for_status()

    conversations = staff.request("GET", "/support/conversations").json()

    assert [conversation["last_message"]["text"] for conversation in conversations] == ["Second", "Solved"]


@pytest.mark.parametrize("text", ["", "x" * 10_001, "nul\x00"])
def test_invalid_message_is_refused(customer, text):
    assert send_message(customer, customer, text).status_code == 422


def test_training_request_appears_in_the_conversation(customer, staff):
    request_training(customer)

    [message] = list_messages(staff, customer)

    assert (message["training"], message["text"]) == (TRAINING, "We are 12.")


def test_training_request_is_emailed_to_the_operator_and_confirmed(server, settings, customer):
    request_training(customer)

    assert "+34 600 123 456" in list_email_texts(server, settings.support_email)[0]
    assert "February 1, 2027" in list_email_texts(server, customer.email)[0]
