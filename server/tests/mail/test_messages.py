from dataclasses import replace

import pytest

from jornada.mail.messages import EmailContent, build_message, enqueue_email

CONTENT = EmailContent("ana@example.com", "es", subject="Invitación", heading="Hola", paragraphs=["Texto"])


def test_user_text_stays_text_in_the_html_part(settings):
    message = build_message(settings, replace(CONTENT, paragraphs=["pipe <PVC> & cap"]))

    assert "pipe &lt;PVC&gt; &amp; cap" in message.get_body(["html"]).get_content()
    assert "pipe <PVC> & cap" in message.get_body(["plain"]).get_content()


@pytest.mark.parametrize("line_break", ["\r\n", "\n", "\u2028"])
def test_line_break_in_a_subject_becomes_a_space(settings, line_break):
    assert (
        build_message(settings, replace(CONTENT, subject=f"North{line_break}site"))["Subject"] == "North site"
    )


def test_queued_email_is_sent_by_the_worker(server):
    with server.runtime.begin_transaction() as transaction:
        enqueue_email(transaction, CONTENT)

    server.run_jobs()

    assert [message["Subject"] for message in server.list_emails(CONTENT.recipient)] == ["Invitación"]
