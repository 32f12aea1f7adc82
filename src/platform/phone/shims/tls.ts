/** basic-ftp asks of every socket whether it is one. */
export class TLSSocket {}
