import os from 'node:os';

const VIRTUAL_ADAPTER =
  /^(docker|br-|veth|virbr|vmnet|vbox|utun|tun|tap|wg|bridge)|virtual|vmware/i;
const HOME_NETWORK = /^192\.168\./;

/** This computer's address as a phone on the same Wi-Fi would reach it, if it has one. */
export function lanAddress(adapters = os.networkInterfaces()) {
  const addresses = Object.entries(adapters)
    .filter(([name]) => !VIRTUAL_ADAPTER.test(name))
    .flatMap(([, entries]) => entries)
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address)
    .filter((address) => !address.startsWith('169.254.'));
  return addresses.find((address) => HOME_NETWORK.test(address)) ?? addresses[0];
}
