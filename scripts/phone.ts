import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { APP, EXPO_ENV } from './build-app';
import { announce } from './shell';

function localNetworkAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find(address => address?.family === 'IPv4' && !address.internal)?.address;
}

/** Opens the server to the local network, which is the only way that a phone can reach it. */
export function serveToLocalNetwork(): string {
  const address = localNetworkAddress();
  if (!address && !process.env.PUBLIC_URL) {
    console.error('This machine is on no network. Join the one that the phone is on.');
    process.exit(1);
  }
  process.env.HOST ||= '0.0.0.0';
  return (process.env.PUBLIC_URL ||= `http://${address}:${process.env.PORT || 3000}`);
}

export function startExpo(serverUrl: string): void {
  announce('Starting Expo: scan its QR code with the phone');
  const expo = spawn('npx', ['--no', '--', 'expo', 'start', '--go'], {
    cwd: APP,
    env: { ...process.env, ...EXPO_ENV, EXPO_PUBLIC_API_URL: serverUrl },
    stdio: 'inherit',
    shell: process.platform === 'win32',
  });
  // Expo reads Ctrl+C as a key, so the server would not see the signal.
  expo.on('exit', () => process.kill(process.pid, 'SIGINT'));
}
