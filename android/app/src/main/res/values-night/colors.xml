<resources>
    <color name="page_background">#1A1614</color>
</resources>
