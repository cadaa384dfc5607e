import { extractResetCode, signUpSchema } from "../model/credentialSchemas";

const isValidPassword = password => signUpSchema.safeParse({ email: "user@example.com", password }).success;

test("an email is trimmed", () => {
  expect(signUpSchema.parse({ email: " user@example.com ", password: "12345678" }).email).toBe("user@example.com");
});

test("the minimum password length counts code points", () => {
  expect([isValidPassword("🍎".repeat(7)), isValidPassword("🍎".repeat(8))]).toEqual([false, true]);
});

test("the maximum password length counts bytes", () => {
  expect([isValidPassword("é".repeat(36)), isValidPassword("é".repeat(37))]).toEqual([true, false]);
});

test.each(["123456", " 123 456\n", "Code: 123456. It is valid for 15 minutes."])("extracts the code from %j", text => {
  expect(extractResetCode(text)).toBe("123456");
});
