import { execFileSync } from 'node:child_process';

/** Some tests run the production build in a child process. */
export default function buildServer() {
  execFileSync('npm', ['run', '--silent', 'build']);
}
