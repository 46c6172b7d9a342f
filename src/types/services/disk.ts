export interface Disk {
  getAvailableBytes: () => number;
}
