QUESTION = "Explain stoicism simply"
DEFINITION = "Stoicism is a school of philosophy that rests a good life on character."


def post_ask(client, **body):
    return client.post("/ai/ask", json=body)


def get_reply(client, text=QUESTION, **body):
    response = post_ask(client, text=text, **body)
    assert response.status_code == 200, response.json
    return response.json


def refine_reply(client, reply, refinement, text=None):
    target = {"threadId": reply["threadId"], "messageId": reply["message"]["id"]}
    return get_reply(client, text, refine=refinement, **target)


def list_claim_texts(reply):
    return [claim["text"] for claim in reply["message"]["claims"]]


def get_quota(client):
    return client.get("/me").json["quota"]


def load_last_message(client, reply):
    return client.get(f"/ai/threads/{reply['threadId']}").json["messages"][-1]
