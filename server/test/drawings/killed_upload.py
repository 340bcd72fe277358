"""A server process that handles one request and kills itself once the drawing row is inserted.

Standard input holds the pickled settings, clock, image store and request.
"""

import asyncio
import pickle
import signal
import sys

import httpx
from sqlalchemy import event

from dev.mailer import FakeMailer
from sketchtally.main import create_app
from sketchtally.models.drawing import Drawing

if __name__ == "__main__":
    settings, clock, image_store, request_options = pickle.load(sys.stdin.buffer)
    event.listen(Drawing, "after_insert", lambda *_: signal.raise_signal(signal.SIGKILL))
    transport = httpx.ASGITransport(create_app(settings, clock, FakeMailer(), image_store))
    client = httpx.AsyncClient(transport=transport, base_url="http://testserver")
    asyncio.run(client.post(**request_options))
