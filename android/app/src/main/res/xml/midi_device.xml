<devices>
  <device name="Zunzun" manufacturer="Zunzun" product="Zunzun">
    <output-port name="Zunzun" />
  </device>
</devices>
