"""A pymodbus server on the loopback port in argv[1].

Each line on stdin sets the float32 in holding registers 0 and 1, low word first.
Registers 0 to 9 exist; reading any other gives exception code 2.
"""

import struct
import sys
import threading

from pymodbus.datastore import ModbusSequentialDataBlock, ModbusServerContext, ModbusSlaveContext
from pymodbus.server import StartTcpServer

registers = ModbusSequentialDataBlock(0, [0] * 10)


def read_values():
    for line in sys.stdin:
        high_word, low_word = struct.unpack(">HH", struct.pack(">f", float(line)))
        registers.setValues(0, [low_word, high_word])


threading.Thread(target=read_values, daemon=True).start()
context = ModbusServerContext(slaves=ModbusSlaveContext(hr=registers, zero_mode=True), single=True)
StartTcpServer(context=context, address=("127.0.0.1", int(sys.argv[1])))
