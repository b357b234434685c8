<resources>
  <color name="page">#0C1413</color>
  <color name="green">#5FE0B7</color>
</resources>
