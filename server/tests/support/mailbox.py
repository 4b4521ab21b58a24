import re


class Mailbox:
    def __init__(self):
        self.messages = []

    def get_last_code(self):
        return re.search(r"\d{6}", self.messages[-1].get_payload())[0]

    def get_wrong_code(self):
        return "111111" if self.get_last_code() == "000000" else "000000"
