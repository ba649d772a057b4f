import { networkInterfaces } from 'node:os';

export function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanAddress) throw new Error('--lan needs a network interface with an IPv4 address.');
  return lanAddress.address;
}
