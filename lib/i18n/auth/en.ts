import type { tr } from "./tr";

export const en: typeof tr = {
  welcome: {
    tagline: "Your savings, trade and gold.\nInterest-free, in one app.",
    individual: "Personal sign-in",
    corporate: "Corporate sign-in",
    becomeCustomer: "Become a customer",
    map: "Branches",
    rates: "Rates",
    calculators: "Calculators",
    otherLanguage: "Türkçe",
  },
  signIn: {
    title: "Sign in",
    heading: "Welcome",
    individual: "Personal",
    corporate: "Corporate",
    companyNumber: "Company customer number",
    identifier: "Customer or national ID number",
    nationalId: "National ID number",
    password: "Password",
    passwordInvalid: "Your password has 6 digits.",
    submit: "Sign in",
    forgotPassword: "Get / forgot password",
  },
  otp: {
    title: "One-time code",
    heading: "Enter the code",
    sending: "Sending your code…",
    sent: "We sent a 6-digit code to {{phone}}.",
    resend: "Send again",
    timeLeft: "{{time}} left",
  },
  errors: {
    invalid_credentials: "Those details are wrong. Attempts left: {{attemptsLeft}}.",
    login_locked: "You entered a wrong password 3 times. Sign-in is locked until {{lockedUntil}}.",
    temporary_password_expired: "Your temporary password has expired. You can get a new one.",
    password_change_required: "Change your password to continue.",
    otp_invalid: "That code is wrong. Attempts left: {{attemptsLeft}}.",
    otp_expired: "This code is no longer valid. Ask for a new one.",
  },
};
