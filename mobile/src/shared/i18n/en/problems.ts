/** Messages for the server's problem codes. */
export const problems = {
  invalid_credentials: "That email and password don’t match. Check them and try again.",
  invalid_email: "Enter an email address like name@example.com.",
  email_taken: "This email already has an account. Sign in instead.",
  reset_code_invalid: "That code is wrong or has expired. Check it, or ask for a new one.",
  share_limit_reached: "You have 200 active links. Revoke one to share again.",
  rate_limited: "Too many attempts. Wait a few minutes and try again.",
  service_unavailable: "Dayplate is having trouble right now. Try again in a few minutes.",
} as const;
