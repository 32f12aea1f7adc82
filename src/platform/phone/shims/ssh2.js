// The client alone: the package's index also loads the server and HTTP agents. It needs the global Buffer as it loads.
require('./buffer');

module.exports = {
  Client: require('ssh2/lib/client.js'),
  utils: { parseKey: require('ssh2/lib/protocol/keyParser.js').parseKey },
};
