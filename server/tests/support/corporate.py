"""Shortcuts for acting as a company's users."""

from dataclasses import dataclass

from sqlalchemy import update

from dev.factories import PASSWORD, generate_national_id, generate_phone
from kervan.auth.models import Permission, Role, User
from kervan.auth.passwords import hash_password_sync
from kervan.common.database.transaction import Transaction
from kervan.payment_controls.models import ApprovalRequest


@dataclass
class CompanyClients:
    bank: object
    company: object

    def __post_init__(self):
        self.account, self.users = self.company.account, self.company.users
        self.sign_in_all()

    def sign_in_all(self):
        self.admin = self.bank.sign_in(self.users[Role.ADMIN])
        self.maker = self.bank.sign_in(self.users[Role.MAKER])
        self.approver = self.bank.sign_in(self.users[Role.APPROVER])
        self.viewer = self.bank.sign_in(self.users[Role.VIEWER])

    def update_permission(self, client, **values):
        statement = update(Permission).where(
            Permission.user_id == client.user.id, Permission.account_id == self.account.id
        )
        self.bank.run_function(Transaction.execute, statement.values(**values))

    def promote_to_admin(self, client, **permission_values):
        self.bank.update_record(User, client.user, role=Role.ADMIN)
        if permission_values:
            self.update_permission(client, **permission_values)
        return client

    def add_and_sign_in(self, role="maker", **grant):
        """Have the admin add a user with `grant` on the TRY account, and sign in as that user."""
        permissions = [{"accountId": self.account.id, **grant}]
        response = add_user(
            self.admin, build_new_user(self.account, role=role, permissions=permissions)
        )
        assert response.status_code == 200, response.text
        return self.sign_in_user(response.json()["id"])

    def sign_in_user(self, user_id):
        """Give an added user the test password, and sign in as that user."""
        user = self.bank.run_function(Transaction.get_record, User, user_id)
        password_hash = hash_password_sync(self.bank.services.settings, PASSWORD)
        self.bank.update_record(
            User, user, password_hash=password_hash, temporary_password_issued_at=None
        )
        return self.bank.sign_in(user)

    def set_dual_approval(self, threshold):
        path = f"/company/signing-rules/{self.account.id}"
        body = {"dualApprovalThreshold": threshold}
        return self.admin.put(path, body | self.admin.request_proof(f"{path}/challenge", body))

    def submit_transfer(self, amount="15000.00", client=None, account=None, **fields):
        """Send a transfer that is above the limit, and return its ApprovalRequest."""
        response = (client or self.maker).send_transfer(account or self.account, amount, **fields)
        assert response.json()["status"] == "pending_approval", response.text
        return self.find_request(response.json()["id"])

    def find_request(self, subject_id):
        return self.bank.list_records(ApprovalRequest, ApprovalRequest.subject_id == subject_id)[0]

    def get_transfer(self, request):
        return self.admin.get(f"/transfers/{request.subject_id}").json()


def sign_in_company(bank, **options):
    return CompanyClients(bank, bank.create_company(**options))


def prepare_decision(client, request, decision="approve", **fields):
    proof = client.request_proof(f"/approvals/{request.id}/challenge", {"decision": decision})
    return {"decision": decision, **proof, **fields}


def send_decision(client, request, decision="approve", **fields):
    body = prepare_decision(client, request, decision, **fields)
    return client.post(f"/approvals/{request.id}/decision", body)


def prepare_batch(client, requests, decision="approve", **fields):
    body = {"decision": decision, "approvalIds": [request.id for request in requests]}
    return {**body, **client.request_proof("/approvals/batch-challenge", body), **fields}


def list_approval_ids(client, **params):
    return [item["id"] for item in client.get("/approvals", **params).json()["items"]]


def build_new_user(account, **fields):
    grant = {"accountId": account.id, "canInitiate": True, "perTxLimit": "5000.00"}
    return {
        "nationalId": generate_national_id(),
        "idCardSerial": "C34D56789",
        "name": "Deniz Aydın",
        "phone": generate_phone(),
        "role": "maker",
        "permissions": [grant],
        **fields,
    }


def add_user(admin, body, **options):
    proof = admin.request_proof("/company/users/challenge", body)
    return admin.post("/company/users", {**body, **proof}, **options)


def build_change(admin, user_id, **fields):
    return {**admin.get(f"/company/users/{user_id}").json(), **fields}


def prepare_change(admin, user_id, **fields):
    change = build_change(admin, user_id, **fields)
    return {**change, **admin.request_proof(f"/company/users/{user_id}/challenge", change)}


def change_user(admin, user_id, **fields):
    return admin.put(f"/company/users/{user_id}", prepare_change(admin, user_id, **fields))


def prepare_change_decision(admin, change_id, decision="approve", **fields):
    body = {"decision": decision}
    return body | admin.request_proof(f"/company/changes/{change_id}/challenge", body) | fields


def decide_change(admin, change_id, decision="approve", **fields):
    body = prepare_change_decision(admin, change_id, decision, **fields)
    return admin.post(f"/company/changes/{change_id}/decision", body)


def preview_change(admin, user_id, **fields):
    change = build_change(admin, user_id, **fields)
    return admin.post("/company/users/preview", {"userId": user_id, **change}).json()


def get_transfer_status(client, account, amount):
    """Return the transfer's status, or the error code of its draft."""
    draft = client.create_draft(account, amount)
    if draft.status_code != 200:
        return draft.json()["errorCode"]
    return client.send_transfer(account, amount).json()["status"]
