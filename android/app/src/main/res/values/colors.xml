<resources>
  <color name="page">#F1F5F1</color>
  <color name="green">#0A6B52</color>
  <color name="icon_ground">#0C2A24</color>
</resources>
