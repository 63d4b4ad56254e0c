"""The second employee's side of `kervan.staff_approvals`."""
