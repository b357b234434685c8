<resources>
  <string name="app_name">Zunzun</string>
</resources>
