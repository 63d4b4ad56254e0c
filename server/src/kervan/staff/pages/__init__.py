"""One module per page of the console; docs/staff-console.md describes how to add one."""
