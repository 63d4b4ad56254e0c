import type { tr } from "./tr";

export const en: typeof tr = {
  "title": "Become a customer",
  "progress": "Step {{number}} of {{total}}",
  "hours": "Every day, {{hours}}",
  "signIn": "Sign in",
  "startAgain": "Apply again",
  "startAnother": "Start a new application",
  "intro": {
    "title": "Join Kervan without visiting a branch",
    "message": "After a short video call, your current account and debit card are ready.",
    "needs": "What you need",
    "card": "Your Turkish ID card",
    "cardHint": "You must be 18 or older",
    "phone": "Your mobile phone",
    "phoneHint": "Your code and temporary password come by SMS",
    "call": "A quiet place for the call",
    "resume": "You can stop at any time and continue where you left off.",
    "start": "Start"
  },
  "consent": {
    "title": "Your personal data",
    "message": "Before you start, read what we process and why.",
    "data": "What we collect",
    "dataText": "Photos of your ID card, your identity details and your phone number. In the call, our agent sees and hears you.",
    "purpose": "Why",
    "purposeText": "To verify your identity and open your account. The photos are stored encrypted, and every viewing is logged.",
    "retention": "For how long",
    "retentionText": "An unfinished or rejected application is deleted after {{retentionDays}} days. An approved one stays with your customer record.",
    "agree": "I have read this and consent"
  },
  "front": {
    "title": "Front of your ID card",
    "message": "Fit the side with your photo inside the frame."
  },
  "back": {
    "title": "Back of your ID card",
    "message": "Turn the card over and fit it inside the frame."
  },
  "camera": {
    "take": "Take photo",
    "retake": "Retake",
    "use": "Use photo",
    "preview": "The photo you took",
    "tip": "Lay the card on a plain, dark surface, away from glare.",
    "check": "Continue if all four corners show and the text is readable.",
    "captureFailed": "The photo could not be taken. Try again.",
    "deniedTitle": "Camera access is needed",
    "deniedMessage": "To photograph your ID card, turn on camera access in Settings.",
    "failedTitle": "The camera did not start",
    "failedMessage": "Close other apps that use the camera, then try again."
  },
  "details": {
    "title": "Your details",
    "message": "Enter them as they appear on your ID card.",
    "name": "Full name",
    "nationalId": "National ID number",
    "serial": "ID card serial",
    "serialInvalid": "The serial is on the front of the card and looks like A12B34567.",
    "birthDate": "Date of birth",
    "birthDateFormat": "DD.MM.YYYY",
    "birthDateInvalid": "Write the date like 23.04.1990.",
    "phone": "Mobile phone",
    "phoneInvalid": "Enter a 10-digit Turkish mobile number that starts with 5.",
    "retake": "Uploaded · Retake",
    "submit": "Send code",
    "edit": "Change phone or details"
  },
  "schedule": {
    "title": "Video call",
    "message": "Our agent verifies your identity in a few minutes.",
    "missed": "Your call could not be completed. Your details are saved; choose a new time.",
    "queueTitle": "Talk now",
    "open": "Open",
    "closed": "Closed",
    "nobodyWaiting": "Nobody is waiting right now.",
    "waiting": "People waiting right now: {{waitingCount}}",
    "closedMessage": "We are closed right now. You can book a time below.",
    "join": "Join the queue",
    "bookTitle": "Book a time",
    "timeZone": "Times are in Türkiye's time zone.",
    "book": "Book {{day}} at {{time}}"
  },
  "status": {
    "title": "Application status",
    "label": "Status",
    "pending": "Pending",
    "approved": "Approved",
    "rejected": "Rejected"
  },
  "timeline": {
    "identity": "ID card and details",
    "phone": "Phone verification",
    "call": "Video call",
    "decision": "Decision",
    "decisionHint": "Once approved, your temporary password comes by SMS"
  },
  "pending": {
    "position": "Your place in the queue",
    "join": "Join the call",
    "rejoin": "Rejoin the call",
    "cancelMessage": "Your application stays, and you can choose a new time whenever you like.",
    "booked": {
      "title": "Your call is booked",
      "message": "At that time you go to the front of the queue. We will let you know.",
      "cancel": "Cancel",
      "reschedule": "Change",
      "cancelTitle": "Cancel this booking?",
      "cancelConfirm": "Cancel the booking"
    },
    "queued": {
      "title": "You are in the queue",
      "message": "Keep your ID card at hand. We will tell you when it is your turn.",
      "cancel": "Leave",
      "reschedule": "Book instead",
      "cancelTitle": "Leave the queue?",
      "cancelConfirm": "Leave the queue"
    },
    "call_ready": {
      "title": "It is your turn",
      "message": "Our agent is waiting. Allow the camera and microphone on the page that opens."
    },
    "review": {
      "title": "We are reviewing your application",
      "message": "The result will appear here. If the call was cut off, rejoin it."
    }
  },
  "approved": {
    "title": "Welcome to Kervan",
    "message": "Your application is approved.",
    "customerNumber": "Customer number",
    "passwordSent": "We sent your temporary password by SMS. It is valid until {{time}}. You will choose your own at first sign-in.",
    "passwordExpired": "Your temporary password expired on {{time}}. Use Get password to set a new one.",
    "products": "Opened for you",
    "account": "Turkish lira current account",
    "card": "Debit card"
  },
  "existing": {
    "title": "You are already a customer",
    "message": "This national ID already has an account. Sign in, or get a password if you have none."
  },
  "rejected": {
    "title": "We could not approve your application",
    "reason": "Reason",
    "id_unreadable": {
      "reason": "The ID photos are unreadable",
      "advice": "You can apply again with new photos taken in good light."
    },
    "id_invalid": {
      "reason": "The ID card is not valid",
      "advice": "You can apply again with a valid Turkish ID card."
    },
    "details_mismatch": {
      "reason": "Details differ from the card",
      "advice": "You can apply again with your details exactly as on the card."
    },
    "identity_unverified": {
      "reason": "Identity was not verified",
      "advice": "You can apply again, or visit a branch with your ID card."
    },
    "not_eligible": {
      "reason": "Our criteria were not met",
      "advice": "You can visit a branch to learn more."
    }
  },
  "withdraw": {
    "action": "Withdraw the application",
    "title": "Delete your application?",
    "message": "Your ID photos and details will be deleted for good.",
    "confirm": "Delete the application"
  },
  "deleted": {
    "title": "Your application was deleted",
    "message": "It was inactive for a long time, so we deleted it with your photos."
  },
  "errors": {
    "onboarding_step_mismatch": "Your application has moved on. Continue from its current step.",
    "applicant_underage": "You must be 18 or older to apply.",
    "call_center_closed": "We are closed right now. You can book a time.",
    "call_slot_unavailable": "This time is no longer available. Choose another.",
    "already_customer": "This national ID is already a customer. Sign in."
  }
};
