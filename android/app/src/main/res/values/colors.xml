<resources>
    <color name="page_background">#F7F2EE</color>
</resources>
