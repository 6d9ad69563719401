import { TEST_LOGIN } from '../services';

/** `username` has been checked to hold only letters, digits and hyphens. */
export function signInPage(serviceName: string, username: string, wasRefused = false): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>Sign in to ${serviceName}</title>
<style>
  body { font: 16px/1.4 system-ui, sans-serif; background: #f4f5f7; color: #1c2430; margin: 0; padding: 24px }
  main { max-width: 360px; margin: auto }
  h1 { font-size: 24px }
  form, label { display: grid; gap: 6px }
  form { gap: 14px }
  input, button { font: inherit; padding: 12px; border: 1px solid #7b8494; border-radius: 8px; background: #fff }
  button:first-of-type { background: #1c2430; color: #fff; font-weight: 600 }
  aside { background: #fff3c4; padding: 12px; border-radius: 8px }
  b { white-space: nowrap }
  [role=alert] { color: #b3261e }
</style>
<main>
  <h1>Sign in to ${serviceName}</h1>
  <p>Cobblewatt would like to use your account.</p>
  <form method="post">
    <aside>This is a stand-in. Test login: <b>${username}</b>, password <b>${TEST_LOGIN.password}</b>.</aside>
    ${wasRefused ? '<div role="alert">That is not the test login.</div>' : ''}
    <label>Username <input name="username" value="${username}" autocapitalize="none"></label>
    <label>Password <input name="password" type="password" value="${TEST_LOGIN.password}"></label>
    <button>Sign in</button>
    <button name="cancel" value="yes">Cancel</button>
  </form>
</main>
</html>`;
}
