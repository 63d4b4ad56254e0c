"""Lists, approves and rejects the requests that `kervan.staff_approvals` stores."""
